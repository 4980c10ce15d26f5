export type Question = [ask: string, right: string, wrong: string, wrong: string, wrong: string];
