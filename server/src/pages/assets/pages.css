/* The colours and measurements are those of the app's theme. */
@font-face {
  font-family: Nunito;
  font-weight: 600;
  font-display: swap;
  src: url("nunito-600.ttf");
}
@font-face {
  font-family: Nunito;
  font-weight: 900;
  font-display: swap;
  src: url("nunito-900.ttf");
}

:root {
  --background: #fbf6ea;
  --surface: #ffffff;
  --text: #1f2a3c;
  --text-secondary: #5a6478;
  --border: #e8dfc8;
  --border-strong: #d8cba8;
  --banner: #143f35;
  --banner-border: #0c2a23;
  --banner-text: #fff8e7;
  --banner-text-secondary: #bfd9ce;
  --primary: #1b7f5a;
  --primary-border: #115a3f;
  --primary-tint: #dff3e8;
  --danger: #c0392b;
  --danger-border: #8c271c;
  --danger-tint: #fde6e1;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    600 1rem/1.45 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
main {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px 16px 32px;
}
h1,
h2,
label,
strong,
a,
button {
  font-weight: 900;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.15;
}
h2 {
  font-size: 1.125rem;
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
li::marker {
  color: var(--primary);
}
a {
  color: var(--primary-border);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

header {
  position: relative;
  overflow: hidden;
  padding: 20px 20px 24px;
  border-bottom: 6px solid var(--banner-border);
  border-radius: 24px;
  background: var(--banner);
  color: var(--banner-text);
}
header > * {
  position: relative;
}
header svg {
  position: absolute;
  top: 0;
  right: 0;
  width: 190px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 24px;
  font-weight: 900;
}
.subtitle {
  margin-top: 6px;
  color: var(--banner-text-secondary);
}

.card {
  padding: 16px;
  border: 2px solid var(--border);
  border-bottom-width: 5px;
  border-radius: 20px;
  background: var(--surface);
}
.card h2 + * {
  margin-top: -8px;
}
.alert {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--danger-tint);
  color: var(--danger-border);
}
.status-icon {
  width: 56px;
  padding: 14px;
  border-radius: 18px;
  background: var(--primary-tint);
  stroke: var(--primary-border);
}
.status-icon.error {
  background: var(--danger-tint);
  stroke: var(--danger-border);
}

.field {
  display: grid;
  gap: 6px;
}
.control {
  position: relative;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 8px 14px;
  border: 2px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input:focus-visible {
  border-color: var(--primary);
  outline: 1px solid var(--primary);
  outline-offset: 0;
}
input[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
input[name="password"] {
  padding-right: 4.5em;
}
.control button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 4.5em;
  border: 0;
  border-radius: 16px;
  background: none;
  color: var(--primary-border);
  font-family: inherit;
  font-size: 0.9375rem;
}
.hint,
.field-error {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.field-error {
  color: var(--danger-border);
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-bottom: 5px solid var(--primary-border);
  border-radius: 18px;
  background: var(--primary);
  color: #ffffff;
  font-family: inherit;
  font-size: 1.0625rem;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  border-bottom-width: 2px;
  padding-top: 11px;
}
.button:disabled {
  opacity: 0.6;
}
.button.danger {
  border-color: var(--danger-border);
  background: var(--danger);
}
.button.secondary {
  border: 2px solid var(--border-strong);
  border-bottom-width: 5px;
  background: var(--surface);
  color: var(--primary-border);
}
.link {
  text-align: center;
  justify-self: center;
  padding: 11px 12px;
  margin-block: -8px;
}

/* Keeps the sign-in form and its links on the first screen of a small phone. */
@media (max-height: 640px) {
  main,
  form {
    gap: 12px;
  }
  header {
    padding: 14px 16px;
  }
  header svg {
    width: 130px;
  }
  .brand {
    margin-bottom: 8px;
  }
  h1 {
    font-size: 1.5rem;
  }
}
