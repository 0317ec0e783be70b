/* Adjustments to Ant Design's own components. */
.ant-btn-variant-solid:hover {
  filter: brightness(1.12);
}
.ant-drawer:focus-visible {
  outline: none;
}
.ant-modal-title {
  padding-right: 28px;
}
body .ant-modal .ant-modal-footer .ant-btn {
  margin-top: 6px;
}
body .ant-image-preview .ant-image-preview-mask {
  background: rgb(0 0 0 / 88%);
}
body .ant-form-item .ant-form-item-extra {
  padding-top: 2px;
  font-size: 14px;
}

/* The character count shares its line with the field's error. */
.ant-form-item:has(.ant-input-data-count) .ant-form-item-explain {
  padding-right: 76px;
}

/* Two months side by side do not fit a phone. */
@media (max-width: 599px) {
  .day-range .ant-picker-panels {
    flex-direction: column;
  }
}

@media (pointer: coarse) {
  body .ant-form :is(.ant-radio-wrapper, .ant-checkbox-wrapper) {
    padding-block: 10px;
  }
}
