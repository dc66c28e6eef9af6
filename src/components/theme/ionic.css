:root {
  --ion-font-family: var(--font-sans);
  --ion-background-color: var(--page);
  --ion-text-color: var(--ink);
  --ion-border-color: var(--rule);
  --ion-color-primary: var(--pine);
  --ion-color-primary-contrast: var(--on-pine);
  --ion-color-danger: var(--danger);
  --ion-color-danger-contrast: var(--page);
  --ion-item-background: var(--page);
  --ion-tab-bar-background: var(--page);
  --ion-tab-bar-border-color: var(--rule);
  --ion-tab-bar-color: var(--ink-soft);
  --ion-tab-bar-color-selected: var(--pine);
}

ion-tab-button {
  --padding-start: 2px;
  --padding-end: 2px;
  letter-spacing: 0;
}

ion-tab-button.tab-selected {
  font-weight: 600;
  box-shadow: inset 0 2px var(--pine);
}
