* {
  box-sizing: border-box;
}
body {
  max-width: 1280px;
  margin: 0 auto;
  padding: 20px;
  background: #fdf8f3;
  color: #26190f;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h2 {
  font-size: 18px;
}
h3 {
  font-size: 15px;
}
small,
label {
  color: #6b5a4e;
}
main,
form,
section,
label,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}
label {
  gap: 4px;
}
section {
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 2px 10px rgb(122 74 38 / 8%);
  overflow-wrap: anywhere;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  padding: 8px 0;
  border-top: 1px solid #f0e4d9;
}
summary {
  cursor: pointer;
}
details[open] > summary {
  margin-bottom: 12px;
}
button,
input,
select,
textarea {
  min-height: 40px;
  padding: 8px 14px;
  border: 1px solid #e6d5c6;
  border-radius: 12px;
  background: #fff;
  color: #26190f;
  font: inherit;
}
button {
  border-radius: 20px;
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
button[type='submit'] {
  border: 0;
  background: #b4421a;
  color: #fff;
}
[role='alert'] {
  color: #b0232f;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 12px;
}
.tag {
  padding: 2px 10px;
  border-radius: 12px;
  background: #fde6d8;
  color: #8f3212;
  font-size: 13px;
}
