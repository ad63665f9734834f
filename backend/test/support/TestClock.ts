/** Runs at real speed from an adjustable offset. */
export class TestClock {
  private offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(milliseconds: number) {
    this.offsetMs += milliseconds;
  }

  setTime(instant: string | Date) {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }
}
