// SCAFFOLD
export function useRecordView() {
  return null;
}
