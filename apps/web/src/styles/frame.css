/* The page and its layouts. Colours are variables that Appearance sets from the shared palette. */
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--words);
  overflow-wrap: break-word;
}
h1,
h2 {
  margin: 0;
  font-weight: 700;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 17px;
}

.page {
  max-width: 1328px;
  margin: 0 auto;
  padding: 20px 24px 40px;
}
.doorstep {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
}
.doorstep .panel {
  width: min(100%, 400px);
  padding: 28px 24px;
}
.doorstep :is(img, h1, p) {
  display: block;
  margin: 0 auto 8px;
  text-align: center;
  overflow-wrap: anywhere;
}

.panel {
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 8%);
}
.stack,
.part {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.part {
  gap: 10px;
}
form.stack .ant-form-item {
  margin: 0;
}
.row,
.heading-row,
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row.tight {
  gap: 2px 8px;
}
.heading-row {
  justify-content: space-between;
}
.filters:not(:last-child) {
  margin-bottom: 16px;
}
.filters > :not(button) {
  width: 260px;
}
.filters.many > :not(button) {
  flex: 1 1 180px;
  width: auto;
}
.filters.many > .longer {
  flex-basis: 290px;
}
.pairs,
.pairs.ant-checkbox-group {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
  gap: 4px 16px;
}
.pairs.spaced {
  row-gap: 16px;
}
.labelled {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.ant-alert.above-fields {
  margin-bottom: 16px;
}
.centred {
  align-self: center;
}
.settings {
  max-width: 480px;
}
input.short {
  max-width: 180px;
}
.figures {
  display: grid;
  grid-auto-columns: minmax(min-content, 1fr);
  grid-auto-flow: column;
  gap: 16px;
}
.counts,
.halves {
  display: grid;
  gap: 16px;
}
.counts {
  grid-template-columns: 1fr 2fr;
}
.halves {
  grid-template-columns: 1fr 1fr;
}
.month-steps .ant-picker {
  width: 176px;
}

@media (max-width: 1023px) {
  .counts,
  .halves {
    grid-template-columns: 1fr;
  }
}

@media (max-width: 599px) {
  .page {
    padding: 16px 12px 32px;
  }
  .figures {
    grid-template-columns: 1fr 1fr;
    grid-auto-flow: row;
    gap: 12px;
  }
  .filters > :not(button) {
    flex: 1 1 100%;
  }
  .steps > button {
    flex: 1 1 auto;
  }
}
