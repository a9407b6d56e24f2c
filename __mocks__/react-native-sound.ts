/** Like the library, it loads after its constructor returns, and ignores calls until then. */
export default class Sound {
  static setCategory = jest.fn();
  static readonly playing = new Set<Sound>();

  loops = 0;
  private loaded = false;

  constructor(
    readonly file: string,
    _base: string,
    onLoad: (error: null) => void,
  ) {
    void Promise.resolve().then(() => {
      this.loaded = true;
      onLoad(null);
    });
  }

  setNumberOfLoops(loops: number) {
    this.loops = loops;
    return this;
  }

  play() {
    if (this.loaded) Sound.playing.add(this);
  }

  stop(done: () => void) {
    if (!this.loaded) return;
    Sound.playing.delete(this);
    done();
  }

  release() {
    this.loaded = false;
  }
}
