*::before,
*::after {
  box-sizing: border-box;
}

/* Follows the text size chosen in iOS settings; elsewhere the browser's own size applies. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

body {
  font: 400 0.9375rem/1.45 var(--font-sans);
  overflow-wrap: break-word;
  /* A hair of space where Chinese meets Latin letters or figures. */
  text-autospace: normal;
}

:where(p) {
  text-wrap: pretty;
}

:where(h1, h2, h3, h4, p, ul, ol, dl, dd, figure) {
  margin: 0;
}

:where(h2, h3, h4) {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
}

:where(ul, ol) {
  padding: 0;
  list-style: none;
}

:where(fieldset) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

:where(a) {
  color: var(--pine);
  text-underline-offset: 0.2em;
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
  accent-color: var(--pine);
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:where(strong, b) {
  font-weight: 600;
}

::placeholder {
  color: var(--ink-soft);
  opacity: 1;
}

:focus-visible {
  outline: 2px solid var(--focus, var(--pine));
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
