declare module 'virtual:reader-document' {
  const readerDocument: { html: string; fonts: { url: string; base64: string }[] };
  export default readerDocument;
}
