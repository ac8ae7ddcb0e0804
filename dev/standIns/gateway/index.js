// SCAFFOLD
export async function startGateway() {
  return { url: 'http://127.0.0.1', stop() {} };
}
