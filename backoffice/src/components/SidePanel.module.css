.content {
  display: flex;
  flex-direction: column;
}

.body {
  flex: 1;
  padding: 0.25rem 1.5rem 1.5rem;
  overflow-y: auto;
  outline-offset: -2px;
}

.footer {
  padding: 1rem 1.5rem;
  border-top: 1px solid var(--sc-border);
}
