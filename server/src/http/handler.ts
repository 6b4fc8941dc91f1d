import type { Area, areas, Checked, Contract, Output, RouteName } from '@sitehand/core';
import type { Request, Response } from 'express';
import type { Actor } from '../auth/actor.ts';
import type { Upload } from './uploads.ts';

/** An output before it becomes JSON, when an instant may still be a Date. */
export type Sendable<Value> = Value extends object
  ? { [Key in keyof Value]: Sendable<Value[Key]> }
  : string extends Value
    ? Value | Date
    : Value;

export interface Created<Record> {
  record: Record;
  /** False when the caller sent the same id before, and this is the first result again. */
  isNew: boolean;
}

export interface StoredFile {
  name: string;
  contentType: string;
}

export interface Call<Name extends RouteName> {
  input: Checked<Name>;
  actor: Contract[Name]['access'] extends 'anyone' ? undefined : Actor;
  /** Removed after the call, unless the handler has moved it into the file store. */
  upload: Contract[Name] extends { upload: object } ? Upload : undefined;
  req: Request;
  res: Response;
}

type Result<Name extends RouteName> = Contract[Name] extends { answer: 'file' }
  ? StoredFile
  : Contract[Name] extends { answer: 'created' }
    ? Created<Sendable<Output<Name>>>
    : Sendable<Output<Name>>;

type NamesOf<Of extends Area> = Of extends Area ? keyof (typeof areas)[Of] : never;

/** A handler for each of an area's routes in the contract. */
export type Routes<Of extends Area> = {
  [Name in NamesOf<Of> & RouteName]: (call: Call<Name>) => Promise<Result<Name>>;
};
