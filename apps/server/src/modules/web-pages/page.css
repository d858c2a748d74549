:root {
  color-scheme: light dark;
  --background: #f7f5f0;
  --surface: #ffffff;
  --border: #e5e1d8;
  --text: #1c2321;
  --secondary-text: #66706c;
  --primary: #0f6b5c;
  --on-primary: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121715;
    --surface: #1c2321;
    --border: #303936;
    --text: #efede7;
    --secondary-text: #a3ada8;
    --primary: #6fcfb9;
    --on-primary: #06261f;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 8px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
}
a:active {
  opacity: 0.6;
}

header,
nav {
  display: flex;
  align-items: center;
  column-gap: 24px;
  font-size: 0.875rem;
  font-weight: 600;
}
header {
  justify-content: space-between;
  color: var(--secondary-text);
}
nav {
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 16px;
}
header a,
nav a {
  flex: none;
  min-width: 44px;
  line-height: 44px;
  text-align: center;
  text-decoration: none;
}

h1 {
  margin: 8px 0 0;
  font-size: 1.75rem;
  line-height: 1.3;
}
h1 + p {
  margin-bottom: 20px;
  color: var(--secondary-text);
}
h2 {
  margin: 0;
  font-size: 1.0625rem;
  line-height: 1.4;
}
p,
li {
  margin: 8px 0 0;
}
ol,
ul {
  margin: 0;
  padding-left: 20px;
}
li::marker {
  color: var(--primary);
}

section {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.contact a {
  display: block;
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
