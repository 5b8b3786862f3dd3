:root {
  color-scheme: light dark;
  --background: #f5f7f5;
  --surface: #ffffff;
  --border: #e4e8e5;
  --text: #222b45;
  --text-muted: #5f6879;
  --brand: #45ba65;
  --primary: #1c7a3e;
  --on-primary: #ffffff;
  --danger: #c4283c;
  --danger-tint: #fdecee;
  --info: #1f6699;
  --info-tint: #e5f2fb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101613;
    --surface: #1a221e;
    --border: #2a352f;
    --text: #edf2ee;
    --text-muted: #9fada5;
    --primary: #5fd080;
    --on-primary: #08230f;
    --danger: #ff8793;
    --danger-tint: #3a1b20;
    --info: #86c3f0;
    --info-tint: #152b3a;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body.narrow {
  max-width: 28rem;
  padding-top: 6vh;
}

header {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  margin-bottom: 1rem;
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  padding: 1.5rem;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

h1 {
  margin: 0 0 0.5rem;
  font-size: 1.6rem;
  line-height: 1.2;
}

h2 {
  margin: 1.75rem 0 0.5rem;
  font-size: 1.15rem;
}

a {
  color: var(--primary);
  font-weight: 600;
}

img {
  max-width: 100%;
}

pre {
  overflow-x: auto;
}

ol,
ul {
  padding-left: 1.5rem;
}

li {
  margin: 0.4rem 0;
}

li::marker {
  color: var(--primary);
  font-weight: 700;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 0.5rem;
  border-bottom: 1px solid var(--border);
  text-align: left;
  overflow-wrap: normal;
}

blockquote,
.error {
  margin: 1rem 0;
  padding: 0.75rem 1rem;
  border-radius: 12px;
  background: var(--info-tint);
  color: var(--info);
}

blockquote p {
  margin: 0;
}

label {
  display: block;
  margin: 1rem 0 0.4rem 0.25rem;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 3.25rem;
  padding: 0 1.25rem;
  border-radius: 2rem;
  font: inherit;
}

input {
  border: 1px solid var(--text-muted);
  background: var(--surface);
  color: inherit;
}

input:focus {
  border-color: transparent;
  outline: 2px solid var(--brand);
}

button {
  margin-top: 1.5rem;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

.error {
  background: var(--danger-tint);
  color: var(--danger);
}

.errorlist {
  margin: 0.25rem;
  padding: 0;
  color: var(--danger);
  font-size: 0.875rem;
  list-style: none;
}

.muted,
.eyebrow {
  margin: 0 0 0.5rem;
  color: var(--text-muted);
}

.eyebrow {
  font-size: 0.875rem;
}

.footer-link {
  margin: 1.25rem 0 0;
  text-align: center;
}

.qr-code {
  display: block;
  margin: 1rem auto;
  border-radius: 12px;
}

.link-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.link-list li {
  margin: 0;
  border-top: 1px solid var(--border);
}

.link-list a {
  display: block;
  padding: 0.7rem 0;
  text-decoration: none;
}
