@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  /* A browser, unlike a phone, does not shrink flexible text below the width of its longest word. */
  :where(.flex-1, .shrink) {
    min-width: 0;
  }

  /* Inside the control, where a card or a scroll view cannot clip it. */
  :where(:focus-visible) {
    outline-offset: -2px;
  }

  /* Every control that has a pressed state also responds to a mouse. The gradient is a layer over its own colour. */
  @media (hover: hover) {
    :where([class*='active:opacity']:hover) {
      border-radius: 8px;
      background-image: linear-gradient(var(--hoverLayer), var(--hoverLayer));
    }
  }
}
