/** The part of lunar-javascript that is used here. The package ships no types. */
declare module "lunar-javascript" {
  interface LunarMonth {
    /** Negative for a leap month. */
    getMonth(): number;
    getDayCount(): number;
    getFirstJulianDay(): number;
  }

  const library: {
    LunarYear: { fromYear(year: number): { getMonthsInYear(): LunarMonth[] } };
    Solar: { fromJulianDay(julianDay: number): { toYmd(): string } };
  };
  export default library;
}
