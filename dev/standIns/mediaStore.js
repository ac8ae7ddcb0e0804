// SCAFFOLD
import express from 'express';
export function createMediaRouter() {
  return express.Router();
}
