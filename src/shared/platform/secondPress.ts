/** A phone takes no touches while one screen slides over another. */
export function absorbSecondPress(): void {}
