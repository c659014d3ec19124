@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  /* A transparent page shows the app's background in both themes. */
  color-scheme: light;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  touch-action: pan-x pan-y;
}

/* Keeps the scrollable area constant while a pinch transforms #pages. */
#content {
  width: max-content;
  margin: 0 auto;
}

#pages {
  padding-bottom: 0;
}

#pages .page {
  margin: 0 0 8px;
}
