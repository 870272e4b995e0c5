:root {
  color-scheme: dark;
  --card: #1a1a1a;
  --line: #333;
  --edge: #757575;
  --soft: #ccc;
  --faint: #999;
  --teal: #04a7c7;
  --fill: linear-gradient(90deg, #007f98, #006b7d);
  --peach: #fcd3aa;
  --peach-tint: #fcd3aa1f;
  --bad: #f87171;
  --good: #22c55e;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #000;
  color: #fff;
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2 {
  color: var(--peach);
  line-height: 1.25;
}
h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--teal);
}
/* A target for a thumb, which takes no more room in its line than its text. */
:is(p, dd, td) > a {
  display: inline-block;
  min-width: 2.75rem;
  margin: -0.625rem 0;
  padding: 0.625rem 0;
}
:focus-visible {
  outline: 2px solid var(--peach);
  outline-offset: 2px;
}

header,
header form,
nav,
.row,
.photos {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;
}
header {
  min-height: 4rem;
  justify-content: space-between;
  padding: 0.5rem 1.25rem;
  border-bottom: 1px solid #fcd3aa33;
}
.brand {
  font-weight: 700;
}
.brand span {
  margin-left: 0.25rem;
  color: var(--peach);
  font-weight: 400;
}
nav a {
  padding: 0.625rem 0.75rem;
  border-radius: 12px;
  color: var(--soft);
  font-weight: 600;
  text-decoration: none;
}
nav a:hover,
nav a[aria-current='true'] {
  background: var(--peach-tint);
  color: var(--peach);
}

main,
.stack,
.columns,
.thread {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}
main {
  max-width: 70rem;
  margin: auto;
  padding: 2rem 1.25rem;
}
main.narrow {
  max-width: 26rem;
  padding-top: 4rem;
}
@media (min-width: 52rem) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    align-items: start;
  }
}
.card,
.scroller {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
.card {
  padding: 1.25rem;
}
.empty {
  padding: 3rem 1.25rem;
  color: var(--soft);
  text-align: center;
}
.faint,
dt,
th {
  color: var(--faint);
}
.written {
  white-space: pre-wrap;
}
.notice {
  padding: 0.75rem 1rem;
  border: 1px solid;
  border-radius: 12px;
}
.chip {
  padding: 0.125rem 0.625rem;
  border: 1px solid;
  border-radius: 1rem;
  color: var(--soft);
  font-size: 0.8125rem;
  white-space: nowrap;
}
.bad,
.urgent,
.suspended {
  color: var(--bad);
}
.good,
.active,
.actioned {
  color: var(--good);
}
.open {
  color: var(--peach);
}

.scroller {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.75rem 1rem;
  text-align: left;
}
th {
  font-size: 0.875rem;
  font-weight: 600;
}
td {
  border-top: 1px solid var(--line);
}
dl {
  display: grid;
  grid-template-columns: 6.5rem minmax(0, 1fr);
  gap: 0.5rem 1rem;
}
blockquote {
  padding-left: 1rem;
  border-left: 3px solid var(--peach);
}
.photos img {
  display: block;
  width: 9rem;
  height: 9rem;
  border-radius: 12px;
  object-fit: cover;
}

.thread {
  gap: 0.5rem;
  padding: 0;
  list-style: none;
}
.thread li {
  max-width: 85%;
  padding: 0.5rem 1rem;
}
.thread .other {
  justify-self: start;
  border: 1px solid #fcd3aa33;
  border-radius: 20px 20px 20px 6px;
  background: #000;
}
.thread .reporter {
  justify-self: end;
  border-radius: 20px 20px 6px;
  background: #006b7d;
}

label {
  display: grid;
  gap: 0.25rem;
  color: var(--soft);
}
.row {
  align-items: end;
  gap: 0.75rem;
}
.row label {
  flex: 0 1 24rem;
}
input,
select,
textarea,
button,
summary {
  min-height: 2.75rem;
  padding: 0.5625rem 1rem;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: #000;
  color: #fff;
  font: inherit;
}
input,
select,
textarea,
.actions button {
  width: 100%;
}
button,
summary {
  font-weight: 600;
  cursor: pointer;
}
button {
  border-color: transparent;
  background: var(--fill);
}
button:hover,
summary:hover {
  filter: brightness(1.15);
}
button:active {
  opacity: 0.8;
}
button.quiet,
summary {
  border-color: var(--edge);
  background: none;
}
button.danger {
  background: #b91c1c;
}
summary {
  list-style: none;
  text-align: center;
}
details form {
  padding: 0.75rem 0 0.25rem;
  color: var(--soft);
}

@media (max-width: 40rem) {
  header,
  main {
    padding: 0.75rem 1rem;
  }
  .brand span {
    display: block;
    margin: 0;
  }
  header form span {
    display: none;
  }
  header nav {
    order: 1;
    width: 100%;
    justify-content: space-between;
    gap: 0;
  }
  header nav a {
    padding-inline: 0.25rem;
  }
  header :is(.brand, a, button) {
    font-size: 0.875rem;
    line-height: 1.5rem;
  }
  h1 {
    font-size: 1.5rem;
  }

  /* There is no room for columns: each row becomes a list of labelled lines. */
  thead {
    display: none;
  }
  table,
  tbody,
  tr {
    display: block;
  }
  tr {
    padding: 0.75rem 1rem;
  }
  tr + tr {
    border-top: 1px solid var(--line);
  }
  td {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding: 0.125rem 0;
    border: 0;
  }
  td::before {
    flex: 0 0 5rem;
    color: var(--faint);
    content: attr(data-label);
  }
}
