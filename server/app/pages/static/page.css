@font-face {
  font-family: Fredoka;
  src: url('Fredoka-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Nunito;
  src: url('Nunito-SemiBold.ttf');
  font-display: swap;
}

:root {
  --background: #17143a;
  --sky: #4a2c8a;
  --surface: #272359;
  --border: #8680c4;
  --text: #ffffff;
  --muted: #b9b4e6;
  --on-accent: #1e1b4b;
  --primary: #ffc83d;
  --primary-edge: #c98a0b;
  --error: #ff8a8a;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: linear-gradient(var(--sky), var(--background) 340px) no-repeat var(--background);
  color: var(--text);
  font:
    1rem/1.5 Nunito,
    sans-serif;
  overflow-wrap: anywhere;
  min-height: 100vh;
}

main,
form,
section,
ul {
  display: grid;
  gap: 12px;
}

main {
  max-width: 560px;
  margin: auto;
  padding: 24px 16px 48px;
}

header,
.centered {
  text-align: center;
}

h1,
h2,
label,
button,
.brand {
  font-family: Fredoka, sans-serif;
  font-size: 1.0625rem;
  font-weight: normal;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.15;
  margin-bottom: 8px;
}

h2 {
  font-size: 1.25rem;
}

.brand,
::marker {
  color: var(--primary);
}

section {
  padding: 20px;
  border-radius: 22px;
  background: var(--surface);
}

ul {
  padding-left: 20px;
  gap: 8px;
}

.muted {
  color: var(--muted);
}

.error {
  padding: 12px 16px;
  border: 2px solid var(--error);
  border-radius: 16px;
  color: var(--error);
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border-radius: 16px;
}

input {
  border: 2px solid var(--border);
  background: var(--background);
  font: inherit;
}

button {
  margin-bottom: 5px;
  border: 0;
  background: var(--primary);
  box-shadow: 0 5px var(--primary-edge);
  color: var(--on-accent);
  cursor: pointer;
}

button:active {
  box-shadow: none;
  translate: 0 5px;
}

button.danger {
  --primary: var(--error);
  --primary-edge: #c24f5b;
}

button.secondary {
  border: 2px solid var(--border);
  background: none;
  box-shadow: none;
  color: var(--text);
}

:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}
