employer_id: boots
title: The prescription that didn’t look right
role: Trainee pharmacy technician
art: pill
brief: Work the dispensary on a busy Saturday and catch a mistake before it reaches a child.
skills: [problem_solving, communication]
career_ids:
  - pharmacy-technician
  - pharmacist
  - optometrist
  - dental-nurse
host:
  name: Samira
  role: Pharmacist
  art: woman_with_headscarf_medium_skin_tone
steps:
  - scene: We’re the last check between a prescription and a person. There’s a queue already, but in here accurate beats fast every time.
  - read: What must you raise with Samira?
    document:
      title: Prescription and patient record
      lines:
        - 'Patient: Leo Marsh, age 7'
        - 'Medicine: amoxicillin liquid (a penicillin)'
        - 'Last collected: hay fever syrup, May'
        - 'Allergies: penicillin (rash and swelling)'
        - 'Prefers: sugar-free'
    correct: His allergy
    incorrect:
      - His hay fever syrup
      - His age
    explanation: Amoxicillin belongs to the penicillin family, so it could cause a serious reaction. Checking the record is part of every prescription.
  - choice: Samira needs to ring the prescriber. Leo’s dad is tapping his car keys on the counter.
    best:
      text: Tell him you’re checking it suits Leo’s allergy
      outcome: He stops tapping. He’d forgotten to mention it to the doctor, and he’s glad to wait.
    fair:
      text: Say there’s a short delay and offer him a chair
      outcome: He sits, but grows crosser because he doesn’t know why.
    poor:
      text: Tell him that the doctor has made a dangerous mistake
      outcome: He panics and the whole queue hears Leo’s business.
  - quiz: The new prescription says 5 ml twice a day for 7 days. How much liquid does Leo need?
    correct: 70 ml
    incorrect:
      - 35 ml
      - 140 ml
    explanation: 5 ml × 2 doses × 7 days is 70 ml. Too little, and he couldn’t finish the course.
  - order: Put the dispensing steps in order.
    items:
      - Read the whole prescription
      - Pick the medicine and check its expiry date
      - Stick on the label
      - Get a second person’s accuracy check
      - Confirm name and address at hand-out
    explanation: Each step catches a different slip. The last stops the right medicine going to the wrong person.
  - sort: The queue moves on. Who can you help, and who needs the pharmacist?
    groups:
      I can help:
        - Wants plasters for a blister
        - Asks where the sun cream is
      Get Samira:
        - Has coughed for a month
        - Is pregnant and wants painkillers
        - Takes blood thinners and wants aspirin
    explanation: Long-lasting symptoms, pregnancy and other medicines all change what’s safe. Knowing your limits is a professional skill.
  - write: Explain to Leo’s dad how to give the medicine.
    model_answer: Shake the bottle and give 5 ml with this syringe, morning and evening, for all seven days. If he gets a rash, stop and ring us. If his face swells or he struggles to breathe, call 999.
    criteria:
      - How much and how often
      - How long for
      - What to do if he reacts
ending: Leo goes home with a medicine that is safe for him, and the surgery updates its records.
