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
}
