.paper {
  display: none;
}

@media print {
  :root:has(.paper) {
    color-scheme: light;
  }

  body:has(> .paper) {
    background: none;
  }

  body:has(> .paper) > :not(.paper) {
    display: none;
  }

  .paper {
    --mantine-color-dimmed: black;
    display: block;
    max-width: 72mm;
    color: black;
  }
}
