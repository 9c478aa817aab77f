@import '@fontsource-variable/inter';

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  margin: 0;
  padding: 24px;
  background: #efece7;
  color: #1f1f1f;
  font:
    14px/1.4 'Inter Variable',
    system-ui,
    sans-serif;
}
#phone {
  position: sticky;
  top: 24px;
  width: 390px;
  height: min(844px, 100vh - 68px);
  border: 10px solid #1f1f1f;
  border-radius: 48px;
  background: #ffffff;
}
#panel {
  display: grid;
  gap: 12px;
  width: 340px;
}
h1 {
  margin: 8px 0 0;
  font-size: 20px;
}
h2 {
  margin: 0 0 4px;
  color: #666666;
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: #666666;
}
section {
  display: grid;
  gap: 6px;
  padding: 14px;
  border-radius: 16px;
  background: #ffffff;
}
a {
  color: #b84a00;
}
button,
label,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
button {
  flex: 1;
  padding: 8px 12px;
  border: 1px solid #ededed;
  border-radius: 10px;
  background: #fafafa;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
button:hover {
  border-color: #ff8a3c;
  background: #fff3eb;
}
button small {
  color: #666666;
}
select,
input {
  max-width: 190px;
  accent-color: #ff8a3c;
  font: inherit;
}
