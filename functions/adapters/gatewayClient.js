// SCAFFOLD
export function createGatewayClient() {
  return {};
}
