const topic = (id, category, title, lines) => ({
  id,
  category,
  title,
  bodyMarkdown: lines.join('\n'),
});

/** The main changes of each season, as they stood at its start. */
export const RULE_TOPICS = {
  2026: [
    topic('2026-power-units', 'technical', 'More electric power', [
      'The 1.6-litre turbocharged V6 stays, but the electric side now gives close to half of the power.',
      '',
      '- The MGU-K, the motor that also recovers energy under braking, rises from 120 kW to **350 kW**.',
      '- The MGU-H, which recovered energy from the turbocharger, is gone.',
    ]),
    topic('2026-fuel', 'technical', 'Sustainable fuel', [
      'Every car runs on fuel made from sources such as waste, non-food biomass and captured carbon. Fuel flow is limited by its energy instead of its mass.',
    ]),
    topic('2026-active-aerodynamics', 'technical', 'Active aerodynamics', [
      'The front and rear wings both move. They flatten in marked zones on the straights to cut drag, and close again for grip in the corners. Every driver may use this, however far away the car ahead is.',
    ]),
    topic('2026-smaller-cars', 'technical', 'Smaller, lighter cars', [
      '- The longest wheelbase allowed is 200 mm shorter, at **3,400 mm**.',
      '- Cars are 100 mm narrower, at **1,900 mm**.',
      '- The minimum weight falls by about 30 kg.',
      '- The floor is flatter, and makes less downforce from ground effect.',
      '- Tyres are 25 mm narrower at the front and 30 mm at the rear, still on 18-inch wheels.',
    ]),
    topic('2026-overtake-mode', 'sporting', 'Overtake mode replaces DRS', [
      'The drag reduction system is gone. A driver who is within **one second** of the car ahead at the detection point may use extra electrical energy to attack instead.',
    ]),
    topic('2026-eleven-teams', 'sporting', 'Eleven teams, 22 cars', [
      'Cadillac joins as the eleventh team, and Sauber becomes Audi. With 22 cars, **six** drop out after each of Q1 and Q2, so ten still fight for pole in Q3.',
    ]),
  ],
};
