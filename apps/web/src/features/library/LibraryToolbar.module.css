.toolbar {
  container-type: inline-size;
}

.count {
  flex: auto;
}

@container (max-width: 44em) {
  .chips {
    order: -1;
    width: 100%;
  }
}
