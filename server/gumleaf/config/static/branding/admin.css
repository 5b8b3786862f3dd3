/* The app's colours. The variables are set on body so that they override every Django theme. */
html {
  color-scheme: light dark;
}

html[data-theme='light'] {
  color-scheme: light;
}

html[data-theme='dark'] {
  color-scheme: dark;
}

body {
  --primary: #1c7a3e;
  --secondary: #1c7a3e;
  --accent: light-dark(#222b45, #edf2ee);
  --body-fg: light-dark(#222b45, #edf2ee);
  --body-bg: light-dark(#ffffff, #101613);
  --body-quiet-color: light-dark(#5f6879, #9fada5);
  --darkened-bg: light-dark(#f5f7f5, #1a221e);
  --hairline-color: light-dark(#e4e8e5, #2a352f);
  --header-bg: #1c7a3e;
  --header-color: #ffffff;
  --header-link-color: #ffffff;
  --breadcrumbs-bg: #1c7a3e;
  --breadcrumbs-fg: #ffffff;
  --breadcrumbs-link-fg: #ffffff;
  --link-fg: light-dark(#1c7a3e, #5fd080);
  --link-hover-color: light-dark(#125229, #9be5b0);
  --link-selected-fg: var(--link-fg);
  --button-bg: #4d6b58;
  --button-hover-bg: #3a5243;
  --default-button-bg: #1c7a3e;
  --default-button-hover-bg: #125229;
  --object-tools-bg: #1c7a3e;
  --object-tools-hover-bg: #125229;
  --selected-row: light-dark(#e6f6eb, #1b3625);
}

body #header {
  --header-link-color: var(--link-fg);
  --header-bg: var(--body-bg);
  --header-color: var(--body-quiet-color);
}

#site-name a {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 600;
}

/* Beside a field, this icon looks like "clear" but deletes the selected centre or room. */
.related-widget-wrapper-link.delete-related {
  display: none;
}

body input[type='submit'],
body .submit-row a.deletelink,
body .submit-row a.closelink {
  padding-inline: 20px;
  border-radius: 999px;
}

body input[type='date'],
body input[type='time'] {
  padding: 5px 6px;
  border: 1px solid var(--border-color);
  border-radius: 4px;
  background: var(--body-bg);
  color: var(--body-fg);
}

.import-summary {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--selected-row);
}

.import-table {
  margin-bottom: 16px;
  overflow-x: auto;
}

.import-table caption {
  padding: 8px;
  font-weight: 600;
  text-align: left;
}

.import-table table {
  width: 100%;
}

.submit-row.import-actions {
  align-items: center;
  gap: 20px;
  margin-top: 16px;
}
