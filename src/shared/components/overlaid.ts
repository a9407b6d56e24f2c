/** A phone itself hides a modal from screen readers while another lies on it. */
export function useIsOverlaid(): boolean {
  return false;
}
