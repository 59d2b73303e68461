/* Imitates the system's heads-up notification, so it follows the system's colour scheme and not the app's. */
.notification-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: flex;
  flex-wrap: wrap;
  border-radius: 20px;
  color-scheme: light dark;
  background: light-dark(#ffffff, #303134);
  color: light-dark(#1f1f1f, #e8eaed);
  box-shadow: 0 6px 24px rgb(0 0 0 / 28%);
  font:
    14px/20px Roboto,
    sans-serif;
}

.notification-banner > button:first-child {
  width: 100%;
  padding: 12px 18px;
  text-align: start;
}

.notification-banner > button:first-child > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.notification-banner > button + button {
  flex: 1;
  min-height: 44px;
  color: light-dark(#0b57d0, #a8c7fa);
  font-weight: 500;
}
