import { findTextDifference } from '@/domain/sync';

test.each([
  ['Bring the old X-rays', 'Bring the new X-rays', 'Bring the [old] X-rays'],
  ['Dentist with Amma', 'Dentist', 'Dentist[ with Amma]'],
  ['Dentist', 'Dentist with Amma', 'Dentist[]'],
  ['go go', 'go', 'go[ go]'],
  ['लक्ष्मी पूजा', 'लक्ष्मण पूजा', '[लक्ष्मी] पूजा'],
  ['Room 4', '', '[Room 4]'],
])('"%s" against "%s" is marked as "%s"', (text, otherText, expectedMarking) => {
  const { prefix, difference, suffix } = findTextDifference(text, otherText);
  expect(`${prefix}[${difference}]${suffix}`).toBe(expectedMarking);
});
