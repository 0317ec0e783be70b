/* Every tab stays in sight, on a second line if need be, instead of behind an overflow menu. */
.ant-tabs.tabbed {
  padding: 4px 16px 16px;
}
.ant-tabs.tabbed > .ant-tabs-nav .ant-tabs-nav-list {
  flex-wrap: wrap;
  column-gap: 24px;
}
.ant-tabs.tabbed > .ant-tabs-nav .ant-tabs-tab {
  margin: 0;
  font-weight: 600;
}
.ant-tabs.tabbed > .ant-tabs-nav .ant-tabs-tab-active {
  box-shadow: inset 0 -2px var(--brand-shape);
}
.ant-tabs.tabbed > .ant-tabs-nav :is(.ant-tabs-ink-bar, .ant-tabs-nav-operations) {
  display: none;
}

.records .leads {
  cursor: pointer;
}

/* On a phone each row becomes a card. */
@media (max-width: 799px) {
  .records :is(table, tbody) {
    display: block;
  }
  .records :is(colgroup, thead),
  .wide-only {
    display: none;
  }
  .records tr {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 16px;
    padding: 12px 0;
    border-top: 1px solid var(--line);
  }
  .records.ant-table-wrapper .ant-table.ant-table .ant-table-tbody > tr > td {
    max-width: 100%;
    padding: 0;
    border: 0;
    background: none;
  }
  .records tr:first-child {
    padding-top: 0;
    border: 0;
  }
  .records td.line {
    width: 100%;
  }
  .records td:empty {
    display: none;
  }
  .records td[data-title]::before {
    display: block;
    color: var(--quietWords);
    font-size: 13px;
    content: attr(data-title);
  }
  body .ant-drawer :is(.ant-drawer-header, .ant-drawer-body) {
    padding: 16px;
  }
}
