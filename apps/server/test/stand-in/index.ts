export * from '@fleet-tyres/shared/stand-in';
