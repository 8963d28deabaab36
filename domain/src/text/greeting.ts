const TITLE_PATTERN = /^(dr|prof)(?:\.\s*|\s+)/i;
// A longer name would break mid-word in the title of a small phone.
const MAX_NAME_LENGTH = 16;

/** "Good evening, Dr Rao" for "Dr Nandini Rao", and "Good evening, Nandini" without the title. */
export function formatGreeting(name: string, minuteOfDay: number): string {
  const greeting = `Good ${getPeriodName(Math.floor(minuteOfDay / 60))}`;
  const shortName = shortenName(name);
  return shortName && shortName.length <= MAX_NAME_LENGTH ? `${greeting}, ${shortName}` : greeting;
}

function getPeriodName(hour: number): string {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function shortenName(name: string): string | undefined {
  const title = TITLE_PATTERN.exec(name)?.[1];
  // Degrees follow a comma, and an initial is no form of address.
  const [plainName = ''] = name.replace(TITLE_PATTERN, '').split(',');
  const words = plainName.split(/[\s.]+/).filter((word) => word.length > 1);
  // The no-break space keeps the title on the same line as the name.
  return title && words.length > 0 ? `${title}\u00a0${words.at(-1)}` : words[0];
}
