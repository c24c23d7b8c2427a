// Stands in for React Native's own Blob, which the chat view imports by path.
export default globalThis.Blob;
