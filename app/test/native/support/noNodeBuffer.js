// A phone has no Node Buffer. Seeing Node's, @exodus/bytes would take Expo's UTF-8-only TextDecoder
// for a complete one. This is the mark of a Buffer polyfill, which tells it otherwise.
globalThis.Buffer.TYPED_ARRAY_SUPPORT = true;
