// SCAFFOLD
import express from 'express';
export async function startOutbox() {
  return { router: express.Router() };
}
