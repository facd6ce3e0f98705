# Simplified from the National Careers Service entry routes for England (September and October 2026).
# A step needs one of after_any_of earlier in the route; an empty list means that GCSEs are enough.
source: National Careers Service
year: 2026
steps:
  - {id: a-levels, label: A levels, art: books, after_any_of: []}
  - {id: college-level-3, label: Level 3 college course, art: school, after_any_of: []}
  - {id: care-assistant, label: Work as a care assistant, art: adhesive_bandage, after_any_of: []}
  - {id: nursing-degree, label: Nursing degree, art: graduation_cap, after_any_of: [a-levels, college-level-3, nursing-associate]}
  - {id: nursing-associate, label: Train as a nursing associate, art: pill, after_any_of: [care-assistant, a-levels, college-level-3]}
  - {id: nurse-apprenticeship, label: Nurse degree apprenticeship, art: stethoscope, after_any_of: [a-levels, college-level-3, nursing-associate]}
  - {id: paramedic-degree, label: Paramedic science degree, art: graduation_cap, after_any_of: [a-levels, college-level-3, ambulance-technician]}
  - {id: ambulance-technician, label: Ambulance technician job, art: ambulance, after_any_of: [care-assistant, a-levels, college-level-3]}
  - {id: paramedic-apprenticeship, label: Paramedic degree apprenticeship, art: police_car_light, after_any_of: [a-levels, college-level-3, ambulance-technician]}
  - {id: physiotherapy-degree, label: Physiotherapy degree, art: graduation_cap, after_any_of: [a-levels, college-level-3]}
  - {id: sports-science-degree, label: Sports science degree, art: running_shoe, after_any_of: [a-levels, college-level-3]}
  - {id: physiotherapy-masters, label: Physiotherapy master’s, art: scroll, after_any_of: [sports-science-degree]}
  - {id: physiotherapy-apprenticeship, label: Physio degree apprenticeship, art: crutch, after_any_of: [a-levels, college-level-3]}
  - {id: history-degree, label: History degree, art: classical_building, after_any_of: [a-levels, college-level-3]}
  - {id: teaching-degree, label: Primary teaching degree, art: graduation_cap, after_any_of: [a-levels, college-level-3]}
  - {id: pgce, label: Postgraduate teacher training, art: scroll, after_any_of: [history-degree]}
  - {id: teaching-assistant, label: Work as a teaching assistant, art: crayon, after_any_of: []}
  - {id: teacher-apprenticeship, label: Teacher degree apprenticeship, art: red_apple, after_any_of: [a-levels, college-level-3, teaching-assistant]}
  - {id: social-work-degree, label: Social work degree, art: graduation_cap, after_any_of: [a-levels, college-level-3]}
  - {id: social-work-masters, label: Social work master’s, art: scroll, after_any_of: [history-degree]}
  - {id: social-work-apprenticeship, label: Social work degree apprenticeship, art: handshake, after_any_of: [a-levels, college-level-3]}
  - {id: computing-degree, label: Computer science degree, art: graduation_cap, after_any_of: [a-levels, college-level-3, software-technician]}
  - {id: software-technician, label: Level 3 software apprenticeship, art: keyboard, after_any_of: []}
  - {id: software-apprenticeship, label: Level 4 developer apprenticeship, art: laptop, after_any_of: [a-levels, college-level-3, software-technician]}
  - {id: graduate-scheme, label: Tech graduate scheme, art: office_building, after_any_of: [history-degree, computing-degree]}
  - {id: surveying-degree, label: Quantity surveying degree, art: graduation_cap, after_any_of: [a-levels, college-level-3]}
  - {id: surveying-apprenticeship, label: Surveyor degree apprenticeship, art: triangular_ruler, after_any_of: [a-levels, college-level-3]}
  - {id: surveying-conversion, label: Surveying conversion course, art: scroll, after_any_of: [history-degree]}
  - {id: policing-degree, label: Policing degree, art: graduation_cap, after_any_of: [a-levels, college-level-3]}
  - {id: police-apprenticeship, label: Police degree apprenticeship, art: police_car, after_any_of: [a-levels, college-level-3, community-support-officer]}
  - {id: community-support-officer, label: Police community support job, art: shield, after_any_of: []}
  - {id: police-entry, label: Police entry programme, art: police_car_light, after_any_of: [a-levels, college-level-3, community-support-officer]}
  - {id: police-graduate-entry, label: Police graduate programme, art: scroll, after_any_of: [history-degree, policing-degree]}
  - {id: law-degree, label: Law degree, art: graduation_cap, after_any_of: [a-levels, college-level-3]}
  - {id: solicitor-exams, label: Solicitor exams and legal work, art: balance_scale, after_any_of: [law-degree, history-degree]}
  - {id: solicitor-apprenticeship, label: Solicitor apprenticeship, art: briefcase, after_any_of: [a-levels, college-level-3]}
  - {id: kitchen-assistant, label: Work as a kitchen assistant, art: sponge, after_any_of: []}
  - {id: cookery-course, label: College cookery course, art: pot_of_food, after_any_of: []}
  - {id: trainee-chef, label: Work up from trainee chef, art: cooking, after_any_of: [kitchen-assistant, cookery-course]}
  - {id: chef-apprenticeship, label: Commis chef apprenticeship, art: shallow_pan_of_food, after_any_of: []}
  - {id: culinary-degree, label: Culinary arts degree, art: graduation_cap, after_any_of: [a-levels, cookery-course]}
  - {id: plumbing-course, label: College plumbing course, art: school, after_any_of: []}
  - {id: plumbers-mate, label: Work as a plumber’s mate, art: toolbox, after_any_of: []}
  - {id: plumber-training, label: Qualify on the job, art: wrench, after_any_of: [plumbing-course, plumbers-mate]}
  - {id: plumbing-apprenticeship, label: Plumbing apprenticeship, art: shower, after_any_of: []}
  - {id: hair-apprenticeship, label: Hairdressing apprenticeship, art: scissors, after_any_of: []}
  - {id: lifeguard-course, label: Lifeguard course, art: ring_buoy, after_any_of: []}
destinations:
  - career_id: nurse
    qualifying_step_ids: [nursing-degree, nurse-apprenticeship]
    other_step_ids: [a-levels, college-level-3, care-assistant, nursing-associate, history-degree, lifeguard-course]
  - career_id: paramedic
    qualifying_step_ids: [paramedic-degree, paramedic-apprenticeship]
    other_step_ids: [a-levels, college-level-3, care-assistant, ambulance-technician, sports-science-degree, lifeguard-course]
  - career_id: physiotherapist
    qualifying_step_ids: [physiotherapy-degree, physiotherapy-masters, physiotherapy-apprenticeship]
    other_step_ids: [a-levels, college-level-3, sports-science-degree, history-degree, lifeguard-course]
  - career_id: primary-school-teacher
    qualifying_step_ids: [teaching-degree, pgce, teacher-apprenticeship]
    other_step_ids: [a-levels, college-level-3, history-degree, teaching-assistant, lifeguard-course]
  - career_id: social-worker
    qualifying_step_ids: [social-work-degree, social-work-masters, social-work-apprenticeship]
    other_step_ids: [a-levels, college-level-3, history-degree, care-assistant, hair-apprenticeship]
  - career_id: software-developer
    qualifying_step_ids: [computing-degree, software-apprenticeship, graduate-scheme]
    other_step_ids: [a-levels, college-level-3, software-technician, history-degree, cookery-course]
  - career_id: quantity-surveyor
    qualifying_step_ids: [surveying-degree, surveying-apprenticeship, surveying-conversion]
    other_step_ids: [a-levels, college-level-3, history-degree, plumbers-mate, lifeguard-course]
  - career_id: police-officer
    qualifying_step_ids: [police-apprenticeship, police-entry, police-graduate-entry]
    other_step_ids: [a-levels, college-level-3, community-support-officer, policing-degree, history-degree]
  - career_id: solicitor
    qualifying_step_ids: [solicitor-exams, solicitor-apprenticeship]
    other_step_ids: [a-levels, college-level-3, law-degree, history-degree, community-support-officer, hair-apprenticeship]
  - career_id: chef
    qualifying_step_ids: [trainee-chef, chef-apprenticeship, culinary-degree]
    other_step_ids: [a-levels, kitchen-assistant, cookery-course, history-degree, hair-apprenticeship]
  - career_id: plumber
    qualifying_step_ids: [plumber-training, plumbing-apprenticeship]
    other_step_ids: [a-levels, plumbing-course, plumbers-mate, history-degree, lifeguard-course, software-technician]
