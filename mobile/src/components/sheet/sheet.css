.sheet-host {
  display: contents;
}

/*
 * The library gives its container an inline `overflow: hidden`, which a browser scrolls to reveal
 * a focused control. The sheet would then stay above the bottom of the screen.
 */
.sheet-host > div {
  overflow: clip !important;
}
