body {
  margin: 0 auto;
  max-width: 720px;
  padding: 16px;
  background: #fbf7ef;
  color: #221b10;
  font:
    17px / 1.4 system-ui,
    sans-serif;
}
a {
  color: #624000;
}
ul {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty);
  color: #534835;
}
li {
  padding: 12px 16px;
  border: 1px solid #e6dcc8;
  border-radius: 12px;
  background: white;
}
li strong {
  display: block;
  font-size: 22px;
}
button {
  min-height: 48px;
  padding: 0 16px;
  font: inherit;
}
