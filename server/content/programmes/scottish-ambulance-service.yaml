employer_id: scottish-ambulance-service
title: Cyclist down
role: Student paramedic
art: ambulance
brief: Ride along to a road accident, assess the patient and hand him over at hospital.
skills: [resilience, problem_solving]
career_ids:
  - paramedic
  - emergency-call-handler
  - coastguard-officer
  - lifeguard
host:
  name: Isla
  role: Paramedic
  art: woman_health_worker_light_skin_tone
steps:
  - scene: Belt on. A cyclist has come off on a wet roundabout. He’s awake, and that’s all we know. On the way I always picture the worst it could be.
  - quiz: You pull up and can see him lying by the kerb. What do you check first?
    correct: Whether the scene is safe
    incorrect:
      - Whether he is breathing normally
      - Whether anyone saw what happened
    explanation: Traffic is still moving. An injured crew can’t help anyone, so danger comes first and the ambulance is parked to shield the scene.
  - order: There’s no heavy bleeding. Put the rest of the primary survey in order.
    items:
      - 'Airway: is it clear?'
      - 'Breathing: is it enough?'
      - 'Circulation: pulse and colour'
      - 'Disability: how alert is he?'
      - 'Exposure: any hidden injuries?'
    explanation: ABCDE deals with problems in the order that they would kill. A blocked airway can’t wait, and a sore wrist can.
  - read: Which finding worries Isla most?
    document:
      title: Notes on Callum, 34
      lines:
        - Left wrist swollen, very painful
        - Both knees grazed
        - Pulse 88, breathing 18
        - Helmet cracked
        - Has asked “what happened?” four times
    correct: He keeps repeating a question
    incorrect:
      - His wrist is swollen and very painful
      - His pulse is 88
    explanation: Repeating himself, with a cracked helmet, points to a head injury. The injury that hurts most isn’t always the one that matters most.
  - choice: Callum says he’s fine and wants to walk home.
    best:
      text: Explain the risk and check that he understands it
      outcome: He can’t repeat it back, so he may not be able to decide safely. With calm reassurance he agrees to come.
    fair:
      text: Ring his partner and ask her to persuade him instead
      outcome: She helps, but you still haven’t checked whether he understands the danger.
    poor:
      text: Let him sign a form and go
      outcome: A refusal only counts if the person can understand the choice. He collapses on the way home.
  - write: Give the hospital team a 20-second handover.
    model_answer: This is Callum, 34. He came off his bike at about 08:40 and cracked his helmet. He’s repeating questions and has a swollen left wrist. Pulse 88, breathing 18. We’ve splinted the wrist.
    criteria:
      - Says who he is and what happened
      - Mentions the head injury
      - Gives readings and treatment
  - choice: Back at the ambulance your hands are shaking. Isla asks if you’re all right.
    best:
      text: Tell her it shook you
      outcome: She says her first one did too. You talk it through over tea, which is how crews keep going for years.
    fair:
      text: Say you’d like to talk after the shift
      outcome: She agrees, though you’re distracted on the next call.
    poor:
      text: Say you’re fine and restock the bags in silence
      outcome: It goes round your head all night. Bottling things up wears people down.
ending: Callum has a broken wrist and concussion. He goes home the next day, already asking about his bike.
