.top-bar {
  position: sticky;
  top: 0;
  z-index: 10;
  display: flex;
  align-items: center;
  gap: 20px;
  height: 52px;
  padding: 0 24px;
  background: var(--card);
  border-bottom: 1px solid var(--line);
}
.top-bar a.product {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  color: var(--words);
  font-size: 17px;
  font-weight: 700;
}
.top-bar .links {
  display: flex;
  align-self: stretch;
}
.top-bar .links a {
  display: flex;
  align-items: center;
  padding: 2px 12px 0;
  border-bottom: 2px solid transparent;
  color: var(--quietWords);
  font-weight: 600;
  white-space: nowrap;
}
.top-bar .links a:is(:hover, .active) {
  color: var(--brand-ink);
}
.top-bar .links a.active {
  border-color: var(--brand-shape);
}
nav .pill {
  margin-left: 6px;
  padding: 0 6px;
  line-height: 18px;
}
.top-bar .menu-button {
  display: none;
}
.top-bar .account-button {
  min-width: 0;
  max-width: 240px;
  margin-left: auto;
}
.account {
  width: 240px;
}
nav.menu-links a {
  display: block;
  padding: 12px;
  border-radius: 8px;
  color: var(--words);
  font-weight: 600;
}
nav.menu-links a.active {
  background: var(--brand-tint);
  color: var(--brand-ink);
}

@media (max-width: 1023px) {
  .top-bar {
    gap: 4px;
    padding: 0 8px;
  }
  .top-bar .links {
    display: none;
  }
  .top-bar .menu-button {
    display: inline-flex;
    flex: none;
  }
}
