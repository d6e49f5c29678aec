@tailwind base;
@tailwind components;
@tailwind utilities;

/* Fields draw their own focus ring around the whole box. */
input:focus,
textarea:focus {
  outline: none;
}
