export type Flag = 0 | 1;
/** JSON text, with the type of what it holds. */
export type Json<Value> = string & { readonly holds?: Value };

export type Ids = Json<string[]>;

export interface Owned {
  id: string;
  orgId: string;
}

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export const fromJson = <Value>(text: Json<Value>): Value => JSON.parse(text) as Value;
