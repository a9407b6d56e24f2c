html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #1a1a2e;
  color: #fff;
  scrollbar-color: #3d3d66 transparent;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #fff;
  outline-offset: -2px;
}

#announcements {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
