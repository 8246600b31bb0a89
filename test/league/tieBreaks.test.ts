import { standingsOf } from '@league/standings/table';
import { teamById } from '@league/teams';
import { results } from './results';

/** The order of the Eastern teams at .500. In each season, the later steps favour another order. */
const orderOfTied = (...games: string[]) =>
  standingsOf(results(games.join(' ')))
    .filter(({ wins, losses }) => wins > 0 && wins === losses)
    .map(({ teamId }) => teamById(teamId)!)
    .filter(({ conference }) => conference === 'East')
    .map(({ abbreviation }) => abbreviation)
    .join(' ');

const winningRecords = (codes: string) => codes.replace(/\w+/g, '$&>UTA*3');
const EAST_TOP_TEN = winningRecords('CLE CHI IND MIL ATL CHA ORL PHI BKN TOR');
const WEST_TOP_TEN = winningRecords('LAL DEN DAL GSW HOU LAC MEM MIN NOP OKC');

describe('two tied teams are split by', () => {
  it('head to head, even against a division winner', () => {
    expect(orderOfTied('BOS>DEN', 'NYK>CLE MIA>NYK', 'CLE>WAS+20*2 LAL>CLE')).toBe('NYK CLE');
  });

  it('then a division title', () => {
    expect(orderOfTied('NYK>DEN', 'BOS>WAS+20 LAL>BOS', 'DET>LAL DEN>DET')).toBe('DET BOS');
  });

  it('then division record, if they share a division', () => {
    expect(orderOfTied('NYK>TOR MIA>NYK', 'BOS>WAS+20*2 PHI>BOS LAL>BOS')).toBe('NYK BOS');
  });

  it('then conference record, passing over the records in different divisions', () => {
    expect(orderOfTied(EAST_TOP_TEN, 'BOS>TOR+20 ATL>BOS', 'DET>WAS LAL>DET')).toBe('DET BOS');
  });

  it("then the record against their own conference's top ten", () => {
    const games = ['DET>CLE WAS>DET', 'BOS>WAS+20 CLE>BOS', 'LAL>WAS'];
    expect(orderOfTied(EAST_TOP_TEN, ...games)).toBe('DET BOS');
  });

  it.each([
    ['CLE', 'NYK'],
    ['NYK', 'CLE'],
  ])('a top ten that includes %s, tied with %s for tenth', (beaten, other) => {
    const games = [`DET>${beaten} WAS>DET`, 'BOS>WAS+20 WAS>BOS', `LAL>${other} LAL>WAS*3`];
    expect(orderOfTied(EAST_TOP_TEN, winningRecords('NYK'), ...games)).toBe('DET BOS');
  });

  it("then the record against the other conference's top ten", () => {
    expect(orderOfTied(WEST_TOP_TEN, 'DET>LAL UTA>DET', 'BOS>UTA+20 LAL>BOS')).toBe('DET BOS');
  });

  it('then point differential', () => {
    expect(orderOfTied('DET>LAL+3 DEN>DET', 'BOS>LAL+9 DEN>BOS+8')).toBe('DET BOS');
  });

  it('and last the lower team id', () => {
    expect(orderOfTied('BKN>LAL DEN>BKN', 'CLE>LAL DEN>CLE')).toBe('CLE BKN');
  });
});

describe('three tied teams are split by', () => {
  it('a division title, even for the team that lost to both others', () => {
    const games = ['PHI>DEN', 'BOS>DET NYK>DET NYK>BOS', 'DET>LAL*2 LAL>NYK*2'];
    expect(orderOfTied(...games)).toBe('DET NYK BOS');
  });

  it('then the record among them', () => {
    const games = ['DET>MIA DET>BOS MIA>BOS', 'BOS>WAS+20*5 LAL>BOS*3 WAS>DET*2'];
    expect(orderOfTied(...games)).toBe('DET MIA BOS');
  });

  it('then division record, if all share a division', () => {
    const games = ['TOR>BKN MIA>TOR', 'NYK>BKN+9 PHI>NYK', 'BOS>WAS+20*2 PHI>BOS LAL>BOS'];
    expect(orderOfTied(...games)).toBe('TOR NYK BOS');
  });

  it('then conference record, if only two share a division', () => {
    const games = ['DET>WAS LAL>DET', 'NYK>WAS*2 PHI>NYK LAL>NYK', 'BOS>TOR+20 ATL>BOS'];
    expect(orderOfTied(EAST_TOP_TEN, ...games)).toBe('DET NYK BOS');
  });

  it("then the record against their own conference's top ten", () => {
    const games = ['DET>CLE WAS>DET', 'MIA>CHI+9 CHI>MIA', 'BOS>WAS+20 CLE>BOS', 'LAL>WAS'];
    expect(orderOfTied(EAST_TOP_TEN, ...games)).toBe('DET MIA BOS');
  });

  it("then point differential, passing over the other conference's top ten", () => {
    const games = ['DET>UTA+20 LAL>DET', 'MIA>DEN+9 DEN>MIA', 'BOS>LAL UTA>BOS'];
    expect(orderOfTied(WEST_TOP_TEN, ...games)).toBe('DET MIA BOS');
  });

  it('and last the lower team id', () => {
    expect(orderOfTied('BKN>CHA CHA>CLE CLE>BKN')).toBe('CLE BKN CHA');
  });
});

it('starts again at head to head when a step leaves two of three teams tied', () => {
  const amongThem = 'MIA>BOS DET>MIA*2 BOS>DET DET>BOS';
  expect(orderOfTied(amongThem, 'BOS>WAS+20 MIA>LAL LAL>DET*2')).toBe('DET MIA BOS');
});

it('uses the tie-break for a division title only for the title', () => {
  // Among the three, Boston is 1–1 and New York 1–3, but New York won their own meeting.
  expect(orderOfTied('TOR>NYK*3 BOS>TOR NYK>BOS', 'LAL>TOR*2 NYK>LAL*2')).toBe('TOR NYK BOS');
});
