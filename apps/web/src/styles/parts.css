.brand {
  --ink: var(--brand-ink);
  --tint: var(--brand-tint);
  --shape: var(--brand-shape);
}
.good {
  --ink: var(--good-ink);
  --tint: var(--good-tint);
  --shape: var(--good-shape);
}
.caution {
  --ink: var(--caution-ink);
  --tint: var(--caution-tint);
  --shape: var(--caution-shape);
}
.serious {
  --ink: var(--serious-ink);
  --tint: var(--serious-tint);
  --shape: var(--serious-shape);
}
.danger {
  --ink: var(--danger-ink);
  --tint: var(--danger-tint);
  --shape: var(--danger-shape);
}
.neutral {
  --ink: var(--neutral-ink);
  --tint: var(--neutral-tint);
  --shape: var(--neutral-shape);
}

.quiet {
  color: var(--quietWords);
  font-size: 14px;
}
.inked {
  color: var(--ink);
  font-size: 14px;
}
.dotted {
  color: var(--ink);
  white-space: nowrap;
}
.dotted::before {
  display: inline-block;
  width: 9px;
  height: 9px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--shape);
  content: '';
}
.warning {
  color: var(--caution-ink);
}
.typed,
.facts dd {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.two-lines {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.nothing {
  padding: 32px 16px;
  color: var(--quietWords);
  text-align: center;
}
.ant-drawer .nothing {
  padding: 0;
  text-align: start;
}
body a:hover {
  text-decoration: underline;
}
body :is(nav a, .ant-btn, .figure, .product):hover {
  text-decoration: none;
}

.pill {
  display: inline-block;
  padding: 0 9px;
  border: 1px solid color-mix(in srgb, var(--shape) 45%, transparent);
  border-radius: 999px;
  background: var(--tint);
  color: var(--ink);
  font-size: 13px;
  font-weight: 700;
  line-height: 22px;
  white-space: nowrap;
}
.pill.solid {
  background: var(--ink);
  color: var(--onInk);
}

.panel.figure {
  display: flex;
  flex-direction: column;
  min-width: 0;
  background: var(--card);
  color: var(--words);
  font-weight: 600;
}
.figure strong {
  color: var(--ink, inherit);
  font-size: 32px;
  line-height: 1.3;
  white-space: nowrap;
}
.figure .quiet {
  font-weight: 400;
}
a.panel.figure:hover {
  box-shadow: 0 0 0 1.5px var(--brand-shape);
}

.facts {
  display: grid;
  gap: 6px;
  margin: 0;
}
.facts > div {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
}
.facts dt {
  width: 124px;
  color: var(--quietWords);
}
.facts dd {
  margin: 0;
}
.photos img {
  border-radius: 8px;
  object-fit: cover;
}

.chassis {
  display: grid;
  gap: 8px;
  width: 290px;
  max-width: 100%;
  margin: 0 auto;
  text-align: center;
}
.axle {
  display: flex;
  align-items: center;
  gap: 4px;
}
.axle hr {
  flex: 1;
  margin: 0;
  border: 2px solid var(--line);
}
.wheel {
  display: grid;
  width: 52px;
  padding: 6px 0;
  border: 2px solid var(--shape);
  border-radius: 10px;
  background: var(--tint);
  color: var(--ink);
  font-size: 12px;
  font-weight: 700;
}
.wheel b {
  font-size: 16px;
}
