/** A staff list in which every holder has a tag, and every second one a car. */
export function staffList(rows: number): string {
  const lines = Array.from({ length: rows }, (_, index) => {
    const plate = index % 2 ? `HH-ST-${index}` : '';
    return `Badge holder ${index},Firm ${index % 14},S${index},${(0xa0000000 + index).toString(16)},${plate},2035-06-30`;
  });
  return ['name,company,external_id,rfid,plate,valid_to', ...lines].join('\n');
}
