@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  /* A browser, unlike a phone, does not shrink flexible text below the width of its longest word. */
  :where(.flex-1, .shrink) {
    min-width: 0;
  }
}
