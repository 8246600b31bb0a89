/** A game id starts with its league: 00 NBA, 10 WNBA, 13 to 17 summer leagues, 20 G League. */
export function isOtherLeagueGameId(text: string): boolean {
  return /^(1\d|20)\d{8}$/.test(text);
}

/** A team id starts with 161061 in the NBA, 161166 in the WNBA and 161270 in the G League. */
export function isOtherLeagueTeamId(text: string): boolean {
  return /^(161166|161270)\d{4}$/.test(text);
}
