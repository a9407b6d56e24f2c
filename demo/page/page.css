:root {
  color-scheme: dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
  background: #1a1a2e;
  color: #fff;
}

main {
  max-width: 1360px;
  margin: auto;
  padding: 8px 8px 48px;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
h3 {
  font-size: 16px;
}
a {
  color: #00f7ff;
}
small,
.soft {
  color: #aaaacc;
}

header,
section,
article {
  display: grid;
  gap: 10px;
  align-content: start;
}
section {
  margin-top: 28px;
}
article {
  padding: 12px;
  border: 1px solid #2a2a4a;
  border-radius: 12px;
  background: #16213e;
}

.cards {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 400px), 1fr));
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.spread {
  justify-content: space-between;
}
.fields {
  align-items: end;
}
.fields label {
  display: grid;
  gap: 2px;
  max-width: 100%;
}
.message {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.on {
  color: #22c55e;
}
[role='alert'] {
  color: #f59e0b;
}

button,
select,
input {
  box-sizing: border-box;
  max-width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #4a4a78;
  border-radius: 6px;
  background: #0f3460;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
button:hover {
  border-color: #00f7ff;
}
button:active {
  opacity: 0.7;
}
button[aria-pressed='true'] {
  background: #f59e0b;
  color: #1a1a2e;
}
button[type='submit'] {
  background: #4f46e5;
}
summary {
  padding: 12px 0;
  color: #aaaacc;
  cursor: pointer;
}
.relays {
  margin: 0;
  padding: 0;
  gap: 0 16px;
  list-style: none;
}
