@import '../global.css';

html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
