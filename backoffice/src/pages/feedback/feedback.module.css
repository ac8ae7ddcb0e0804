.postText {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
