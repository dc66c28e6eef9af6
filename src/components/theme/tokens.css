:root {
  color-scheme: light dark;

  --page: #ffffff;
  --wash: #f2f5f1;
  --plate: #eef1ea;
  --rule: #d9dfd8;
  /* A control's border must stand out more than a hairline does. */
  --edge: #84928a;
  --ink: #14201b;
  --ink-soft: #55635c;
  --masthead: #10392d;
  --on-masthead: #ffffff;
  --on-masthead-soft: #bdd2c8;
  --pine: #17553f;
  --pine-wash: #e3f0e8;
  --on-pine: #ffffff;
  --brass: #7d5a0e;
  --brass-wash: #f8efd6;
  --brass-bright: #d9b35c;
  --danger: #a52a1d;
  --danger-wash: #fbeae7;
  --info: #1f5273;
  --info-wash: #e5eff5;
  /* For charts, which need one more hue. */
  --plum: #7a4a86;
  --scrim: rgb(8 16 13 / 55%);

  --font-sans:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, 'Noto Sans', 'Liberation Sans', 'PingFang SC',
    'Microsoft YaHei', 'Noto Sans CJK SC', system-ui, sans-serif;
  --font-serif: 'Source Serif 4', var(--font-sans);

  --gutter: 16px;
  --radius: 4px;
  --tap: 44px;
  /* The drawn height of a small button or a chip. */
  --compact: 36px;
  --hairline: 1px solid var(--rule);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0e1513;
    --wash: #16211d;
    --plate: #dfe4da;
    --rule: #2b3a34;
    --edge: #66786f;
    --ink: #e9efea;
    --ink-soft: #a3b2aa;
    --masthead: #12291f;
    --pine: #7fcfa9;
    --pine-wash: #163126;
    --on-pine: #0b1f17;
    --brass: #e6c272;
    --brass-wash: #332a12;
    --danger: #ff9d8f;
    --danger-wash: #3a1b17;
    --info: #9ccbec;
    --info-wash: #152833;
    --plum: #c9a2d6;
    --scrim: rgb(0 0 0 / 70%);
  }
}

@media (min-width: 992px) {
  :root {
    --gutter: 32px;
  }
}

[data-tone='neutral'] {
  --tone: var(--ink-soft);
  --tone-wash: var(--wash);
}
[data-tone='good'] {
  --tone: var(--pine);
  --tone-wash: var(--pine-wash);
}
[data-tone='warn'] {
  --tone: var(--brass);
  --tone-wash: var(--brass-wash);
}
[data-tone='danger'] {
  --tone: var(--danger);
  --tone-wash: var(--danger-wash);
}
[data-tone='info'] {
  --tone: var(--info);
  --tone-wash: var(--info-wash);
}
