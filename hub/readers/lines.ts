const LONGEST_LINE = 256;
/** The start of a line that never ended must not spoil the next one. Keypads send a digit at a time. */
const STALE_MS = 5000;
const STX = '\x02';
const ENDS = ['\r', '\n', '\x03'];

/** Cuts a reader's stream into lines that end in CR, LF or ETX. */
export class Lines {
  private line = '';
  private overlong = false;
  private lastAt = 0;

  constructor(private readonly onSkipped: (cause: string) => void) {}

  push(chunk: string, now: number): string[] {
    if (now - this.lastAt > STALE_MS) this.abandon();
    this.lastAt = now;
    const lines: string[] = [];
    for (const character of chunk) {
      if (character === STX || (this.overlong && ENDS.includes(character))) {
        this.abandon();
      } else if (ENDS.includes(character)) {
        lines.push(this.line.trim());
        this.line = '';
      } else if (this.line.length < LONGEST_LINE) {
        this.line += character;
      } else {
        this.overlong = true;
      }
    }
    return lines.filter(Boolean);
  }

  private abandon(): void {
    if (this.line)
      this.onSkipped(this.overlong ? 'it is too long' : 'it was cut short');
    this.line = '';
    this.overlong = false;
  }
}
