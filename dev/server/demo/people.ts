export const DEMO_PEOPLE = {
  mei: { nickname: "Mei", email: "mei@example.com", description: "Paired with Jun" },
  jun: { nickname: "Jun", email: "jun@example.com", description: "Paired with Mei" },
  ana: { nickname: "Ana", email: "ana@example.com", description: "Moderator" },
  theo: { nickname: "Theo", email: "theo@example.com", description: "Unpaired" },
} as const;
