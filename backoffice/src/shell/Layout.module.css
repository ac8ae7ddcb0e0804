:root .shell {
  --app-shell-border-color: var(--sc-border);
}

.links {
  overflow-y: auto;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.75rem;
  padding: 0 0.75rem;
  border-radius: 0.75rem;
  outline-offset: -2px;
  color: var(--sc-text);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--sc-background);
}

.link[aria-current='page'] {
  background: var(--sc-primary-tint);
  color: var(--sc-primary);
}
