@layer base, components;

@layer components {
  .form {
    display: grid;
    gap: var(--space-md);
  }

  .recipient {
    overflow-wrap: anywhere;
  }

  .alternatives {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-evenly;
  }
}
