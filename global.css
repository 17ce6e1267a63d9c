@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * In a browser the router hides the screens behind with `display: none`. A list
 * there would measure each row as 0 high, and draw thousands to fill its view.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
